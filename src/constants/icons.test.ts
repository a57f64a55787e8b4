import libraryCodePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_CODE_POINTS } from './icons';

it('has the code points of the installed icon font', () => {
  expect(libraryCodePoints).toMatchObject(ICON_CODE_POINTS);
});
