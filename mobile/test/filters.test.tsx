import { fireEvent, screen } from '@testing-library/react-native';
import { fromDraft, toDraft } from '@/components/filters/draft';
import { FiltersEditor } from '@/components/filters/FiltersEditor';
import { readAmount, readArea, readCount } from '@/components/filters/typedValues';
import { useFormat } from '@/i18n/format';
import { http } from '@/lib/api/client';
import { setFilters, useFilters } from '@/store/filters';
import { renderInApp } from './support/render';

it.each([
  ['12억', 120_000],
  ['12.5억', 125_000],
  ['125,000', 125_000],
  ['12억 5,000', 125_000],
  ['12억5천', 125_000],
  ['1억 2천5백만원', 12_500],
  ['9500만', 9500],
  ['１２억', 120_000],
  ['1.1억', 11_000],
  ['₩1.25B', 125_000],
  ['550m', 55_000],
  ['1,250,000,000원', 125_000],
  ['0', 0],
  ['12.5', null],
  ['12,5억', null],
  ['-3억', null],
  ['억', null],
  ['만원', null],
  ['9999999억', null],
])('reads the amount %s as %s', (typed, amount) => {
  expect(readAmount(typed)).toBe(amount);
});

it('reads areas and counts with their units', () => {
  expect([readArea('84.97㎡', 'min'), readArea('34평', 'min'), readArea('34평', 'max')]).toEqual([
    84.97, 83, 85,
  ]);
  expect(['1,000세대', '10년', '1.5'].map(readCount)).toEqual([1000, 10, null]);
});

it.each(['ko', 'en'])('reads back the filters that it wrote in %s', (language) => {
  const filters = { minPrice: 50, maxPrice: 1_234_567, minArea: 59.5, maxHouseholds: 1500, minAge: 0 };
  let readBack;
  function Probe() {
    readBack = fromDraft(toDraft(filters, useFormat()));
    return null;
  }
  renderInApp(<Probe />, language);
  expect(readBack).toEqual(filters);
});

it('applies a range only once its minimum is no higher than its maximum', async () => {
  jest.spyOn(http, 'request').mockResolvedValue({ data: { items: [], total: 42, unjudged: 3 } });
  setFilters({});
  renderInApp(<FiltersEditor open onClose={() => {}} />);
  fireEvent.changeText(screen.getByLabelText('Price from'), '12억');
  fireEvent.changeText(screen.getByLabelText('Price to'), '5억');
  expect(screen.getByRole('button', { name: /^Apply/ })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Price to'), '12.5억');
  expect(useFilters.getState()).toEqual({});
  fireEvent.press(await screen.findByRole('button', { name: 'Apply · 42 properties' }));
  expect(useFilters.getState()).toEqual({ minPrice: 120_000, maxPrice: 125_000 });
});
