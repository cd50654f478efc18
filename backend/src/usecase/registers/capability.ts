import { demoRegisters } from '../../domain/registers/demo';
import type { Capability } from '../capability';
import { registerImporters } from './importers';

export const registersCapability: Capability = { importers: registerImporters, demoFiles: demoRegisters };
