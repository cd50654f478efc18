import type { Criterion, DevelopmentKind } from '@apt/contract/api/development';

export type Measures = Record<Criterion['name'], number | null>;

interface Rule extends Omit<Criterion, 'met' | 'value'> {
  /** Between this and the threshold a committee decides, so the number alone does not. */
  discretionTo?: number;
}

/** Seoul's ordinance and the national Act. docs/formats/development.md cites the articles. */
const RULES: Record<DevelopmentKind, Rule[]> = {
  redevelopment: [
    { name: 'area', role: 'required', bound: 'atLeast', threshold: 10_000, unit: 'm2', discretionTo: 5_000 },
    { name: 'oldBuildings', role: 'required', bound: 'atLeast', threshold: 60, unit: 'percent' },
    { name: 'smallLots', role: 'oneOf', bound: 'atLeast', threshold: 40, unit: 'percent' },
    { name: 'roadAccess', role: 'oneOf', bound: 'atMost', threshold: 40, unit: 'percent' },
    { name: 'density', role: 'oneOf', bound: 'atLeast', threshold: 60, unit: 'perHectare' },
    { name: 'ownerConsent', role: 'consent', bound: 'atLeast', threshold: 75, unit: 'percent' },
    { name: 'landConsent', role: 'consent', bound: 'atLeast', threshold: 50, unit: 'percent' },
  ],
  reconstruction: [
    { name: 'age', role: 'required', bound: 'atLeast', threshold: 30, unit: 'years' },
    {
      name: 'assessment',
      role: 'required',
      bound: 'atMost',
      threshold: 45,
      unit: 'points',
      discretionTo: 55,
    },
    { name: 'households', role: 'oneOf', bound: 'atLeast', threshold: 200, unit: 'households' },
    { name: 'area', role: 'oneOf', bound: 'atLeast', threshold: 10_000, unit: 'm2' },
    { name: 'ownerConsent', role: 'consent', bound: 'atLeast', threshold: 70, unit: 'percent' },
    { name: 'landConsent', role: 'consent', bound: 'atLeast', threshold: 70, unit: 'percent' },
  ],
  other: [],
};

function isMet({ bound, threshold, discretionTo = threshold }: Rule, value: number): boolean | null {
  const reaches = (limit: number) => (bound === 'atLeast' ? value >= limit : value <= limit);
  if (reaches(threshold)) return true;
  return reaches(discretionTo) ? null : false;
}

export const checkCriteria = (kind: DevelopmentKind, measures: Measures): Criterion[] =>
  RULES[kind].map((rule) => {
    const { name, role, bound, threshold, unit } = rule;
    const value = measures[name];
    const finding = value === null ? { met: null, value } : { met: isMet(rule, value), value: String(value) };
    return { name, ...finding, threshold, bound, unit, role };
  });
