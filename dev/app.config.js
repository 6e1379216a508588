import app from '../app.config.js';

export default {
    ...app,
    icon: `../${app.icon}`,
    web: { ...app.web, favicon: `../${app.web.favicon}` },
    // Native projects are made from the root config. This one only serves JavaScript to them.
    android: { package: app.android.package },
    plugins: [],
};
