import { act, fireEvent, screen } from '@testing-library/react-native';
import { ToastOutlet } from '@/components/ui';
import { showToast, useToasts } from '@/store/toast';
import { renderInApp } from './support/render';

const show = (...toast) => act(() => showToast(...toast));
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const shown = () => screen.queryAllByText(/./).map(({ props }) => props.children);

beforeEach(() => {
  jest.useFakeTimers();
  useToasts.setState({ toasts: [] });
  renderInApp(<ToastOutlet />);
});

it('gives each of several toasts its whole time, two at once', () => {
  for (const message of ['First', 'Second', 'Third']) show(message);
  pass(3999);
  expect(shown()).toEqual(['First', 'Second']);
  pass(1);
  pass(3999);
  expect(shown()).toEqual(['Third']);
  pass(1);
  expect(shown()).toEqual([]);
});

it('shows a repeated message once, and only the last word on a subject', () => {
  show('Saved', { subject: 'story' });
  show('Could not be loaded');
  show('Could not be loaded');
  pass(3000);
  show('Removed', { subject: 'story' });
  expect(shown()).toEqual(['Removed', 'Could not be loaded']);
  pass(3000);
  expect(shown()).toEqual(['Removed']);
});

it('keeps an offer while other toasts come, and takes away only that one when it is accepted', () => {
  const onPress = jest.fn();
  show('Not sent', { action: { label: 'Try again', onPress } });
  show('Link copied');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect([onPress.mock.calls.length, shown()]).toEqual([1, ['Link copied']]);
});
