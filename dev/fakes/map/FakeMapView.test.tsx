import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakeMapView } from './FakeMapView';

const POINT = { lat: 19.39612, lng: -99.15348 };

it('renders a marker as a button that reports its press', async () => {
  const marker = {
    id: 'visit-13',
    point: POINT,
    accessibilityLabel: 'Visit 13',
    content: <Text>13</Text>,
    appearanceKey: 'pending',
    onPress: jest.fn(),
  };
  await render(<FakeMapView markers={[marker]} initialPoints={[POINT]} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Visit 13' }));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});
