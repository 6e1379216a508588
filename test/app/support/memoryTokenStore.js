export function memoryTokenStore(token = null) {
    return {
        read: async () => token,
        async write(next) {
            token = next;
        },
        async clear() {
            token = null;
        },
    };
}
