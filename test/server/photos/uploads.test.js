import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signIn, signUp } from '../../support/people.js';
import { downloadPhoto, picture, uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const person = await signUp(server);
const TEN_MB = 10 * 2 ** 20;

const roundTrip = async (bytes) => downloadPhoto(await uploadPhoto(person, bytes));
const noise = (side) =>
    sharp(
        randomBytes(side * side).map((value) => (value < 128 ? 0 : 255)),
        {
            raw: { width: side, height: side, channels: 1 },
        },
    );

async function colourAt({ bytes }, left, top) {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return [...pixel].map((value) => Math.round(value / 255));
}

test('a sideways photo comes back upright and without metadata, on an activity and a profile', async () => {
    const redTopLeft = await picture(40, 80, 'blue')
        .composite([{ input: await picture(20, 20, 'red').png().toBuffer(), left: 0, top: 0 }])
        .png()
        .toBuffer();
    for (const [orientation, turn] of [
        [1, 0],
        [3, 180],
        [6, 270],
        [8, 90],
    ]) {
        const fromCamera = await sharp(redTopLeft)
            .rotate(turn)
            .withMetadata({ orientation })
            .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
            .jpeg()
            .toBuffer();
        const { photoUrls } = await postActivity(person, {
            photoUrls: [await uploadPhoto(person, fromCamera)],
        });
        const { photoUrl } = await person.patch('/me', {
            photoUrl: await uploadPhoto(person, fromCamera),
        });

        for (const url of [photoUrls[0], photoUrl, `${photoUrl}?size=thumb`]) {
            const photo = await downloadPhoto(url);
            assert.deepEqual([photo.width, photo.height], [40, 80]);
            assert.deepEqual(await colourAt(photo, 5, 5), [1, 0, 0]);
            assert.equal(photo.exif ?? photo.icc ?? photo.xmp ?? photo.orientation, undefined);
        }
    }
});

test('JPEG, PNG and WebP are shrunk to 1600 px, with a thumbnail', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
        const url = await uploadPhoto(
            person,
            await picture(1000, 2000).toFormat(format).toBuffer(),
        );
        const [full, thumb] = [await downloadPhoto(url), await downloadPhoto(`${url}?size=thumb`)];
        assert.deepEqual(
            [full.format, full.width, full.height, thumb.height],
            ['jpeg', 800, 1600, 640],
        );
    }
});

test('even pure noise ends under 1 MB', async () => {
    const { bytes, width } = await roundTrip(await noise(1600).png().toBuffer());
    assert.equal(width, 1600);
    assert.ok(bytes.length < 1_000_000, `${bytes.length} bytes`);
});

test('transparent, grey, 16-bit and CMYK files keep their look', async () => {
    for (const [source, colour] of [
        [picture(8, 8, 'black').ensureAlpha(0).png(), [1, 1, 1]],
        [picture(8, 8, 'black').toColourspace('b-w').png(), [0, 0, 0]],
        [picture(8, 8, 'red').toColourspace('rgb16').png(), [1, 0, 0]],
        [picture(8, 8, 'red').toColourspace('cmyk').jpeg(), [1, 0, 0]],
    ]) {
        assert.deepEqual(await colourAt(await roundTrip(await source.toBuffer()), 4, 4), colour);
    }
});

test('a truncated photo is refused as damaged', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
        const whole = await noise(300).toFormat(format).toBuffer();
        for (const length of [20, whole.length / 2, whole.length * 0.95]) {
            await assert.rejects(uploadPhoto(person, whole.subarray(0, length)), {
                status: 400,
                fields: { file: 'This photo is damaged or incomplete. Choose another.' },
            });
        }
    }
});

test('a file that is no photo is refused, whatever its name', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', 'Shopping list', svg, await picture().gif().toBuffer()]) {
        await assert.rejects(uploadPhoto(person, bytes), {
            status: 400,
            message: 'This is not a JPEG, PNG or WebP photo',
        });
    }
    for (const body of [undefined, { file: 'photo.jpg' }, new FormData()]) {
        await assert.rejects(person.post('/uploads', body), {
            status: 400,
            message: /field named file/,
        });
    }
});

test('10 MB and 50 megapixels are taken, and more is refused', async () => {
    const small = await picture().jpeg().toBuffer();
    assert.equal((await roundTrip(Buffer.concat([small], TEN_MB))).width, 60);
    for (const length of [TEN_MB + 1, 2 * TEN_MB]) {
        await assert.rejects(uploadPhoto(person, Buffer.concat([small], length)), {
            status: 413,
            message: /over 10 MB/,
        });
    }

    const wide = (height) => picture(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    assert.equal((await roundTrip(await wide(5000))).width, 1600);
    await assert.rejects(uploadPhoto(person, await wide(5001)), {
        status: 413,
        message: /over 50 megapixels/,
    });
});

test('uploading needs a session, but no profile yet', async () => {
    await assert.rejects(uploadPhoto(createClient(server)), { status: 401 });
    const url = await uploadPhoto(await signIn(server, 'newcomer'));
    assert.equal((await downloadPhoto(url)).width, 60);
});

test('a strip that is too wide to decode cheaply is refused', async () => {
    await assert.rejects(uploadPhoto(person, await picture(50_001, 1).png().toBuffer()), {
        status: 413,
        message: /too long and narrow/,
    });
});
