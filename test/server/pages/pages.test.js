import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMUNITY_RULES } from '@turnout/rules/communityRules.js';
import { createClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const visitor = createClient(server);

const contactPage = async (contact) =>
    createClient(await server.addInstance({ contact })).get('/contact');

for (const [path, expected] of [
    ['/rules', COMMUNITY_RULES.map(({ detail }) => detail)],
    ['/privacy', ['erased after 14 days', '90 days without use', '180 days', 'About 7 days']],
    ['/delete-account', ['Delete account', 'Your groups pass on']],
    ['/contact', ['have not given a contact address']],
]) {
    test(`${path} opens without signing in, and may run no script`, async () => {
        const { status, headers, body } = await visitor.send('GET', path);

        assert.equal(status, 200);
        assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
        assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
        assert.doesNotMatch(headers.get('content-security-policy'), /script|upgrade/);
        assert.doesNotMatch(body, /undefined|noindex/);
        for (const words of expected) assert.ok(body.includes(words), words);
    });
}

test('the contact is a link only if it is an email or web address', async () => {
    assert.match(await contactPage('help@example.org'), /href="mailto:help@example.org"/);
    assert.match(
        await contactPage('https://example.org/help'),
        /href="https:\/\/example.org\/help"/,
    );
    assert.match(await contactPage('Ask <Sam> & Jo'), /<p class="typed">Ask &lt;Sam&gt; &amp; Jo</);
});

test('links keep the path that the server is published under', async () => {
    const instance = await server.addInstance({ publicUrl: 'https://example.org/turnout' });

    assert.match(await createClient(instance).get('/rules'), /href="\/turnout\/privacy"/);
});
