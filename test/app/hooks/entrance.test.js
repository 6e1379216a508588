import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { ReduceMotionProvider } from '../../../src/components/common/ReduceMotionProvider';
import { useEntrance } from '../../../src/hooks/useEntrance';

jest.useFakeTimers();

function Overlay() {
    return <Animated.View testID="overlay" style={useEntrance(320)} />;
}

test.each([
    { isReduceMotionEnabled: false, expectedOffset: 320 },
    { isReduceMotionEnabled: true, expectedOffset: 0 },
])(
    'an overlay starts at translateY $expectedOffset when Reduce Motion is $isReduceMotionEnabled',
    async ({ isReduceMotionEnabled, expectedOffset }) => {
        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduceMotionEnabled);
        render(<ReduceMotionProvider />);
        await act(() => jest.runAllTimersAsync());

        screen.rerender(
            <ReduceMotionProvider>
                <Overlay />
            </ReduceMotionProvider>,
        );

        expect(screen.getByTestId('overlay')).toHaveStyle({
            transform: [{ translateY: expectedOffset }],
        });
    },
);
