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
