:root {
    color-scheme: light dark;
    --primary: #d81b60;
    --on-primary: #ffffff;
    --tint: #fce4ec;
    --on-tint: #ad1457;
    --ground: #f8f9fa;
    --card: #ffffff;
    --field: #f5f5f5;
    --text: #333333;
    --quiet: #666666;
    --border: #e0e0e0;
    --error: #c62828;
}

@media (prefers-color-scheme: dark) {
    :root {
        --primary: #ff4081;
        --on-primary: #121212;
        --tint: #3d1f2a;
        --on-tint: #ff80ab;
        --ground: #121212;
        --card: #1e1e1e;
        --field: #333333;
        --text: #ffffff;
        --quiet: #aaaaaa;
        --border: #333333;
        --error: #ff8a80;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    background: var(--ground);
    color: var(--text);
    font:
        1rem/1.5 -apple-system,
        BlinkMacSystemFont,
        'Segoe UI',
        Roboto,
        sans-serif;
    overflow-wrap: anywhere;
}

body > header {
    background: linear-gradient(135deg, #d81b60, #ad1457);
    color: #ffffff;
    font-size: 1.5rem;
    font-weight: 800;
}

body > header p,
main,
footer {
    max-width: 40rem;
    margin-inline: auto;
    padding: 1rem;
}

main,
.card,
.stack {
    display: flex;
    flex-direction: column;
    gap: 0.75rem;
}

footer nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: 0.75rem;
    font-size: 0.8125rem;
}

footer a {
    padding-block: 0.75rem;
    color: var(--quiet);
}

h1 {
    font-size: 1.5rem;
    line-height: 1.25;
}

h2 {
    font-size: 1.125rem;
}

h3,
dt,
label {
    font-size: 1rem;
    font-weight: 600;
}

a {
    color: var(--on-tint);
}

ol,
ul {
    padding-left: 1.25rem;
}

li + li,
dd + dt {
    margin-top: 0.5rem;
}

dd,
.quiet {
    color: var(--quiet);
}

img {
    max-width: 100%;
    border-radius: 8px;
}

input,
blockquote {
    padding: 0.75rem;
    border-radius: 8px;
    background: var(--field);
    color: inherit;
    font: inherit;
}

input {
    border: 1px solid var(--quiet);
}

hr {
    border: 0;
    border-top: 1px solid var(--border);
}

:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
}

.card {
    padding: 1rem;
    border-radius: 12px;
    background: var(--card);
    box-shadow: 0 2px 8px rgb(0 0 0 / 8%);
}

.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.5rem;
}

.tabs {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1rem;
    border-bottom: 1px solid var(--border);
}

.tabs a,
.tabs button {
    padding: 0.75rem 0;
    border: 0;
    background: none;
    color: var(--quiet);
    font: inherit;
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
}

.tabs button {
    margin-left: auto;
}

.tabs [aria-current='page'] {
    box-shadow: 0 2px var(--primary);
    color: var(--on-tint);
}

.small {
    font-size: 0.875rem;
}

.error {
    color: var(--error);
}

.typed {
    white-space: pre-wrap;
    unicode-bidi: plaintext;
}

.pill {
    padding: 0.25rem 0.75rem;
    border-radius: 999px;
    background: var(--tint);
    color: var(--on-tint);
    font-size: 0.875rem;
    font-weight: 600;
}

.button {
    display: block;
    min-height: 44px;
    padding: 0.625rem 1.25rem;
    border: 1px solid var(--primary);
    border-radius: 999px;
    background: var(--primary);
    color: var(--on-primary);
    font: inherit;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

.button.outlined {
    background: none;
    color: var(--primary);
}

.button:active {
    opacity: 0.7;
}

.row > .button {
    flex: 1 1 auto;
}
