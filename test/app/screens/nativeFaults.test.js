import { render } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';
import { nativeFaults } from '../support/nativeFaults';

test('the check that every screen passes can fail', () => {
    const { toJSON } = render(
        <View role="textbox" style={{ height: '100vh' }}>
            {0 && <Text>None</Text>}
            <Pressable aria-selected="" />
        </View>,
    );
    expect(nativeFaults(toJSON())).toEqual([
        'View: role is string textbox',
        'View: height is string 100vh',
        'View: holds the bare text "0"',
        'View: selected is string ',
    ]);
});
