import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { postActivity } from '../../support/activities';
import { expectNoText, expectText, press, pressAndroidBack, type } from '../support/gestures';
import { nativeFaults } from '../support/nativeFaults';
import { createPhone, launch, receiveLink } from '../support/phone';
import { gatherPeople } from '../support/town';

let server, ana, ben;

beforeEach(async () => {
    ({ server, ana, ben } = await gatherPeople());
});

test("a link to another activity's form does not inherit the open one's values", async () => {
    const run = await postActivity(ana);
    const hike = await postActivity(ana, { title: 'Dune hike' });
    await launch(createPhone(server, ana), `activities/${run.id}/edit`);
    await screen.findByDisplayValue(run.title);
    await receiveLink(`turnout://activities/${hike.id}/edit`);
    expect(await screen.findByDisplayValue(hike.title)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button closes a sheet first, and then the screen', async () => {
        const run = await postActivity(ben);
        await launch(createPhone(server, ana), `activities/${run.id}`);
        await press('More actions');
        await expectText(/^Report/);
        expect(nativeFaults(screen.toJSON())).toEqual([]);

        await pressAndroidBack();
        await expectNoText(/^Report/);
        expect(screen.getByLabelText('More actions')).toBeOnTheScreen();
        await pressAndroidBack();
        await expectText('My plans');
    });

    test('the back button asks before typed text is lost, and again keeps it', async () => {
        await launch(createPhone(server, ana), 'profile/edit');
        await type('Display name', 'Ana S');
        await pressAndroidBack();
        await expectText('Discard your changes?');
        await pressAndroidBack();
        await expectNoText('Discard your changes?');
        expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana S');
    });
}
