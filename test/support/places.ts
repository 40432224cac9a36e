import { fireEvent, screen } from '@testing-library/react-native';

/** Jest runs no layout, and a map is drawn only after it is measured. */
export async function layOutMap(testId = 'map-screen', layout = { width: 390, height: 844 }) {
  await fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
}

export async function searchPlaces(query: string) {
  await fireEvent.changeText(await screen.findByLabelText('Search places'), query);
}
