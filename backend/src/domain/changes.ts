import type { DataTopic, PropertyType } from '@apt/contract/vocabulary';

/** What a write touched, so that a refresh can leave the rest alone. A missing bound means "all". */
export interface Change {
  topic: DataTopic;
  districtCode?: string | null;
  propertyType?: PropertyType | null;
  fromMonth?: string | null;
}

export const touches = (changes: Change[], ...topics: DataTopic[]): boolean =>
  changes.some((change) => topics.includes(change.topic));
