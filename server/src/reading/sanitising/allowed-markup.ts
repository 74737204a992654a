const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

const BLOCKS = `address article aside blockquote caption center dd details div dl dt figcaption figure footer h1 h2 h3
    h4 h5 h6 header hr li main nav ol p pre section summary table tr ul`;
const OTHERS = `a abbr b bdi bdo big br cite code col colgroup del dfn em font i img ins kbd mark q rp rt ruby s samp
    small span strike strong sub sup tbody td tfoot th thead time tt u var wbr`;

/** Elements that start a line of their own. */
export const BLOCK_ELEMENTS = words(BLOCKS);
/** Any other element loses its tags and keeps its content. */
export const ALLOWED_ELEMENTS = words(`${BLOCKS} ${OTHERS}`);
export const VOID_ELEMENTS = words('br col hr img wbr');
/** Elements whose content is not for the reader either. */
export const DROPPED_ELEMENTS = words(
    'applet datalist frameset iframe math noembed noframes script select style svg template textarea title xml',
);
/** Attributes that can name no address and run nothing. */
export const PLAIN_ATTRIBUTES = words(
    `align alt aria-hidden aria-label bgcolor border bordercolor cellpadding cellspacing class clear color colspan
    dir face height hidden hspace id lang nowrap open reversed role rowspan scope size span start title type valign
    value vspace width`,
);
