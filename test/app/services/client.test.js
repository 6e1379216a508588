import { AxiosError } from 'axios';
import { client, connectClient, setCredentials } from '../../../src/services/client';
import { refusal, scriptedServer } from '../support/scriptedServer';

function request(answer) {
    connectClient({ apiUrl: 'http://127.0.0.1', adapter: scriptedServer({ 'GET /it': answer }) });
    return client.get('/it');
}

afterEach(() => setCredentials(null));

test('sends the token and resolves to the body', async () => {
    setCredentials({ token: 'abc' });
    const body = await request(({ headers }) => [200, { seen: headers.Authorization }]);
    expect(body).toEqual({ seen: 'Bearer abc' });
});

test("a refusal carries the server's code, message and fields", async () => {
    const details = { message: 'Check the form', fields: { title: 'Too short' } };
    await expect(request(() => refusal(400, 'invalid', details))).rejects.toMatchObject({
        status: 400,
        code: 'invalid',
        ...details,
    });
});

test.each([
    ['no network', undefined, { status: null, code: 'unreachable' }],
    [
        'a timeout',
        () => Promise.reject(new AxiosError('15000ms', AxiosError.ETIMEDOUT)),
        { status: null, code: 'timeout' },
    ],
    ["a proxy's page", () => [502, '<h1>502</h1>'], { status: 502, code: 'unavailable' }],
])('%s becomes a plain message', async (_, answer, expected) => {
    await expect(request(answer)).rejects.toMatchObject({
        ...expected,
        fields: {},
        message: expect.stringMatching(/^\D*try again\D*$/i),
    });
});

test('a 401 is reported only to the account whose token it refused', async () => {
    const unauthorized = () => refusal(401, 'unauthorized');
    const onRefused = jest.fn();
    setCredentials({ token: 'earlier', onRefused });
    const late = request(unauthorized);
    setCredentials({ token: 'current', onRefused });

    await expect(late).rejects.toMatchObject({ status: 401 });
    expect(onRefused).not.toHaveBeenCalled();

    await expect(request(unauthorized)).rejects.toMatchObject({ status: 401 });
    expect(onRefused).toHaveBeenCalledTimes(1);
});
