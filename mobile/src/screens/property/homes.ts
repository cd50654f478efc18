import type { PropertyType } from '@apt/contract/vocabulary';

const NOT_HOMES: PropertyType[] = ['office', 'shop', 'commercial', 'land'];

/** Only homes have a school district, and only their leases are reported to the ministry. */
export const isHome = (type: PropertyType): boolean => !NOT_HOMES.includes(type);
