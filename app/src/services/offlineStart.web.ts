/** Installs the service worker that scripts/build-web.ts writes. Where a browser refuses it, the app needs a connection to start. */
export function enableOfflineStart(): void {
    // The navigator writes the Inbox's address as /app, which is outside the usual scope.
    if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js', { scope: '/app' }).catch(() => undefined);
}
