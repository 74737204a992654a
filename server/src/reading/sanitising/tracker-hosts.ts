/** Hosts, with their subdomains, whose pictures exist only to report that a message was opened. */
const TRACKER_HOSTS = new Set(
    `2o7.net adnxs.com adsrvr.org agkn.com bananatag.com bat.bing.com bl-1.com bluekai.com cirrusinsight.com
    contactmonkey.com crwdcntrl.net ct.sendgrid.net demdex.net didtheyreadit.com doubleclick.net eloqua.com
    emltrk.com t.en25.com everestengagement.com everesttech.net getmailspring.com getnotify.com gmelius.com gml.email
    gmtrack.net google-analytics.com googleadservices.com googletagmanager.com hubspotlinks.com krxd.net
    mailfoogae.appspot.com mailstat.us mailsuite.com mailtag.io mailtrack.io mandrillapp.com mathtag.com mltrk.io
    nova.collect.igodigital.com omtrdc.net pippio.com pixel.app.returnpath.net pixel.wp.com polymail.io pstmrk.it
    px.ads.linkedin.com quantserve.com r.superhuman.com readnotify.com rlcdn.com rs6.net saleshandy.com
    scorecardresearch.com sidekickopen.com signauxtrois.com t.yesware.com track.mixmax.com toutapp.com
    awstrack.me 250ok.com`.split(/\s+/),
);

/** Mailing services also report from their customers' own hosts, but at paths that give them away. */
const TRACKER_PATH = /\/(?:wf\/open|track\/open(?:\.php)?|tr\/op|open\.aspx)(?:\/|$)/i;

export function isKnownTracker(url: URL): boolean {
    let host = url.hostname.replace(/\.$/, '');
    for (let dot = host.indexOf('.'); dot >= 0; dot = host.indexOf('.')) {
        if (TRACKER_HOSTS.has(host)) return true;
        host = host.slice(dot + 1);
    }
    return TRACKER_PATH.test(url.pathname);
}
