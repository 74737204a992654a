const colors = require('./colors.json');

module.exports = {
    content: ['./src/**/*.{ts,tsx}'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    // Each weight of Inter is a family of its own, so `font-bold` names a family.
    corePlugins: { fontWeight: false },
    theme: {
        // ThemeScope gives each role's variable its light or dark value.
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(Object.keys(colors.light).map((role) => [role, `var(--${role})`])),
        },
        fontFamily: {
            regular: 'Inter_400Regular',
            medium: 'Inter_500Medium',
            semibold: 'Inter_600SemiBold',
            bold: 'Inter_700Bold',
            icons: 'ionicons',
        },
    },
};
