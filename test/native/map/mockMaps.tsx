import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Replaces react-native-maps with views that keep their props and record their commands. */
export const mapCommands = { animateCamera: jest.fn(), getCamera: jest.fn(), setCamera: jest.fn() };
export const markerCommands = { redraw: jest.fn() };

function createMockComponent(testID: string, commands: object) {
  return function MockComponent({ ref, ...props }: { ref?: Ref<object> }) {
    useImperativeHandle(ref, () => commands);
    return <View {...props} testID={testID} />;
  };
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = createMockComponent('native-marker', markerCommands);
export const Polygon = createMockComponent('native-polygon', {});
export default createMockComponent('native-map', mapCommands);
