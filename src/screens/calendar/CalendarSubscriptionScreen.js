import { Linking, Platform } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { InlineNotice } from '../../components/common/InlineNotice';
import { PillButton } from '../../components/common/PillButton';
import { Screen } from '../../components/common/Screen';
import { SectionCard } from '../../components/common/SectionCard';
import { AddressBox } from '../../components/links/AddressBox';
import { SecretAddress } from '../../components/links/SecretAddress';
import { useCalendarFeed } from '../../hooks/calendar/useCalendarFeed';
import { useToast } from '../../hooks/useToast';

const OFFER = {
    icon: 'calendar-outline',
    title: 'Your plans, in your calendar',
    message:
        'Subscribe to a private link, and your calendar shows everything you host or go to. It follows moves and cancellations.',
};

export function CalendarSubscriptionScreen() {
    const feed = useCalendarFeed();
    const toast = useToast();

    const subscribe = (url) =>
        Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
            toast("Couldn't open a calendar app. Copy the link instead."),
        );

    return (
        <Screen title="Calendar subscription">
            <SecretAddress
                address={feed}
                offer={OFFER}
                revokeWarning="Calendars that use it stop updating. You can create a new link at any time."
            >
                {(url) => (
                    <>
                        <SectionCard title="Your calendar link" icon="calendar-outline">
                            <AddressBox url={url} />
                            {/* Android's own calendar cannot subscribe to an address. */}
                            {Platform.OS !== 'android' && (
                                <PillButton
                                    wide
                                    label="Open in my calendar"
                                    onPress={() => subscribe(url)}
                                />
                            )}
                            <InlineNotice
                                icon="lock-closed-outline"
                                message="Keep it to yourself. Anyone with this link sees where you will be, and when."
                            />
                        </SectionCard>
                        <SectionCard title="Google or Outlook" icon="help-circle-outline">
                            <AppText variant="small">
                                Copy the link and open your calendar on a computer. Add a calendar
                                with “From URL” or “Subscribe from web”, and paste the link there.
                            </AppText>
                            <AppText variant="small" tone="quiet">
                                Calendars can take up to a day to show a change, so check Turnout
                                before you set off.
                            </AppText>
                        </SectionCard>
                    </>
                )}
            </SecretAddress>
        </Screen>
    );
}
