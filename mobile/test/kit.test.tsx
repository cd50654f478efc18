import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Change, QueryView, Text, Toggle } from '@/components/ui';
import { renderInApp } from './support/render';

it.each([
  [2.5, '▲ 2.5%'],
  [-0.4, '▼ 0.4%'],
  [0.04, '0.0%'],
  [null, '–'],
])('marks a change of %s with a sign as well as a colour', (percent, shown) => {
  renderInApp(<Change percent={percent} />);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

it('offers a toggle to screen readers as radio buttons', () => {
  const onChange = jest.fn();
  const options = ['Sale', 'Lease'].map((label) => ({ label, value: label }));
  renderInApp(<Toggle label="Kind" options={options} value="Sale" onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Sale' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Lease' }));
  expect(onChange.mock.calls).toEqual([['Lease']]);
});

it('lets a failed load be tried again', async () => {
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('Loaded');
  function Loader() {
    return (
      <QueryView query={useQuery({ queryKey: ['one'], queryFn })}>{(text) => <Text>{text}</Text>}</QueryView>
    );
  }
  renderInApp(<Loader />);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});
