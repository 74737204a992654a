import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { SHEET_ID, type MailFrameProps } from '../mailDocument';

/** A mail that ends the process itself must not be loaded for ever. */
const MAX_RESTARTS = 3;

/**
 * The only script that runs in a body. It fits the mail, and reports its height and the links that are tapped.
 * It may be injected many times, and takes effect once the page has been parsed.
 */
const REPORTER = `(() => {
    const sheet = document.getElementById('${SHEET_ID}');
    if (!sheet || sheet.isWatched || document.readyState === 'loading') return;
    sheet.isWatched = true;
    const report = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
    let width = 0;
    function fit() {
        width = document.documentElement.clientWidth;
        const scale = Math.min(1, width / sheet.scrollWidth);
        sheet.style.transform = 'scale(' + scale + ')';
        report({ height: Math.ceil(sheet.scrollHeight * scale) });
    }
    for (const pictureEvent of ['load', 'error']) document.addEventListener(pictureEvent, fit, true);
    window.addEventListener('resize', () => width !== document.documentElement.clientWidth && fit());
    document.addEventListener('click', (event) => {
        const link = event.target.closest('a[href]');
        if (!link) return;
        event.preventDefault();
        report({ link: link.href });
    });
    fit();
})(); true;`;

export function MailFrame({ page, onLink }: MailFrameProps): ReactNode {
    const { t } = useTranslation();
    const view = useRef<WebView>(null);
    const [height, setHeight] = useState(120);
    // The system may end a WebView's process to free memory, which leaves it blank.
    const [restarts, setRestarts] = useState(0);
    const restart = (): void => setRestarts(Math.min(restarts + 1, MAX_RESTARTS));
    const receive = ({ nativeEvent }: WebViewMessageEvent): void => {
        const report = JSON.parse(nativeEvent.data) as { height?: number; link?: string };
        if (report.height) setHeight(report.height);
        if (report.link) onLink(report.link);
    };
    return (
        <View style={{ height }}>
            <WebView
                key={restarts}
                ref={view}
                accessibilityLabel={t('mail.body')}
                source={{ html: page }}
                style={{ backgroundColor: 'transparent' }}
                injectedJavaScript={REPORTER}
                // Android injects that only after the last picture, and on a slow network the text must not wait.
                onLoadProgress={() => view.current?.injectJavaScript(REPORTER)}
                onMessage={receive}
                // A narrower list would hand other URLs to the system's browser, without asking.
                originWhitelist={['*']}
                onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
                // Android lets a navigation through if our refusal is slow, but never a new window, which all links ask for.
                onOpenWindow={({ nativeEvent }) => onLink(nativeEvent.targetUrl)}
                onContentProcessDidTerminate={restart}
                onRenderProcessGone={restart}
                allowsLinkPreview={false}
                scrollEnabled={false}
                incognito
            />
        </View>
    );
}
