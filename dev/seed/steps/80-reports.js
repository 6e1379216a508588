import { comment } from '../../../test/support/comments.js';
import { report } from '../../../test/support/reports.js';

export async function seed({ people, activities, schedule }) {
    const { grace, hana, jess, owen, sam } = people;

    schedule(20, () =>
        report(sam, 'activity', activities['Paceline practice'], {
            reason: 'unsafe',
            note: 'Last week this ride went through two red lights.',
        }),
    );
    schedule(5, () =>
        report(jess, 'user', owen, {
            reason: 'other',
            note: 'Takes a seat and then does not turn up. Three times now.',
        }),
    );

    schedule(8, async () => {
        const advert = await comment(
            owen,
            activities['Run club social miles'],
            'Carbon shoes at half price, this week only. Ask me for a code!',
        );
        await report(hana, 'comment', advert, { note: 'He posts this on every run.' });
        await report(grace, 'comment', advert);
    });
}
