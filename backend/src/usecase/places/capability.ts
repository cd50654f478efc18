import { demoPlaces } from '../../domain/places/demoPlaces';
import type { Capability } from '../capability';
import { placeAreasImporter, placePointsImporter } from './placeImporters';

export const placesCapability: Capability = {
  importers: [placePointsImporter, placeAreasImporter],
  demoFiles: demoPlaces,
};
