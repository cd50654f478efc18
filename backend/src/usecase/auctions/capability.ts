import { demoAuctions } from '../../domain/auctions/demo';
import type { Capability } from '../capability';
import { auctionImporters } from './importers';

export const auctionsCapability: Capability = { importers: auctionImporters, demoFiles: demoAuctions };
