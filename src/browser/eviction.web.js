/**
 * Safari, and every browser on iOS, erases a site's data after seven days without a visit, unless
 * the site is installed. This gives where to install it, 'Home Screen' or 'Dock', or null where
 * there is no need. No feature tells these browsers apart, so it goes by their names.
 */
export const placeToInstall = () => {
    const { userAgent, maxTouchPoints, standalone } = navigator;
    if (standalone || matchMedia('(display-mode: standalone)').matches) return null;
    const saysMac = userAgent.includes('Macintosh');
    // An iPad says that it is a Mac, but no Mac has a touch screen.
    if (/iPhone|iPad|iPod/.test(userAgent) || (saysMac && maxTouchPoints > 1)) return 'Home Screen';
    return saysMac && /Version\/.* Safari\//.test(userAgent) ? 'Dock' : null;
};
