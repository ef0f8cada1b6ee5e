import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { flushTimers } from '@/test/render-screen';

import { VirtualList } from './virtual-list';

function createList(names: string[]) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) {
    element = element.parent!;
  }
  return element.props.onLayout;
}

it('ignores the late layout event of a row that has been removed', async () => {
  render(createList(['Ana', 'Sam']));
  await flushTimers();
  const reportLayout = getCellLayoutHandler('Sam');
  await screen.rerenderAsync(createList(['Ana']));

  act(() => reportLayout({ nativeEvent: { layout: { width: 360, height: 48 } } }));

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});
