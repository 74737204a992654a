@tailwind base;
@tailwind components;
@tailwind utilities;

/* On the web the app fills the window, and its own lists scroll. */
html,
body,
#root {
    height: 100%;
}
body {
    overflow: hidden;
    overscroll-behavior: none;
}
#root {
    display: flex;
}

/* Drawn inside the control, where a card's rounded corners cannot cut it off. */
:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: -2px;
}
.bg-accent-fill:focus-visible {
    outline-offset: 2px;
}
.bg-inverse :focus-visible {
    outline-color: var(--inverse-accent);
}

/* The base styles would give an empty field, and so its caret, a pale grey. */
input.text-ink,
textarea.text-ink {
    color: var(--ink);
}
