import type { DataTopic, PropertyType } from '@apt/contract/vocabulary';
import type { Change } from '../../../domain/changes';

/** Gathers one change for each topic, district and type, from the earliest month touched. */
export class ChangeLog {
  private readonly changes = new Map<string, Change>();

  note(
    topic: DataTopic,
    { districtCode, type }: { districtCode: string; type: PropertyType },
    month?: string,
  ): void {
    const key = `${topic} ${districtCode} ${type}`;
    const noted = this.changes.get(key);
    if (noted && (noted.fromMonth ?? '') <= (month ?? '')) return;
    this.changes.set(key, { topic, districtCode, propertyType: type, fromMonth: month ?? null });
  }

  list(): Change[] {
    return [...this.changes.values()];
  }
}
