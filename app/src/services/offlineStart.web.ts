/** Installs the service worker that scripts/build-web.ts writes. Where a browser refuses it, the app needs a connection to start. */
export function enableOfflineStart(): void {
    if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
}
