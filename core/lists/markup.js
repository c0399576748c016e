const BULLET =
  /^(?:>\s*)*(?:[-*+–—](?=\s|\p{L}|\[)|[•·◦▪▫‣⁃●○■➤→・]|\(?\d{1,4}[.)](?=\s|\p{L})|[a-z][.)](?=\s))\s*/u;
const TICKED = /^(?:[[(]\s?[xX✓✔]\s?[\])]|[☑☒✅✓✔]\ufe0f?)\s*|\s*[☑✅✓✔]\ufe0f?$/;
const UNTICKED = /^(?:\[\s?\]|\(\s?\)|[☐□⬜◻❏❌]\ufe0f?)\s*/;
const STRUCK = /^~~([^~]+)~~/;
const MARKDOWN_LINK = /\[([^[\]]*)\]\((https?:\/\/[^\s)]+)\)/i;
const BARE_LINK = /[(<]?\b((?:https?:\/\/|www\.)[^\s<>]*[^\s<>).,;])[)>]?/i;

export const withoutEmphasis = (text) =>
  text
    .replace(/\*\*|__|`/g, '')
    .replace(/^([*_])([^\s*_][^*_]*)\1(?=[\s:]|$)/, '$2')
    .replace(/\\([-$*.[\]_#~])/g, '$1')
    .trim();

/** "www.shop.example/wig" is a link too. */
export const withScheme = (link) => (/^www\./i.test(link) ? `https://${link}` : link);

function takeLink(text) {
  const named = MARKDOWN_LINK.exec(text);
  if (named) {
    const label = /^(link|here|https?:.*)$/i.test(named[1]) ? '' : named[1];
    return { text: text.replace(named[0], () => label), link: named[2] };
  }
  const bare = BARE_LINK.exec(text);
  if (!bare) return { text, link: null };
  return { text: text.replace(bare[0], ' '), link: withScheme(bare[1]) };
}

/** Takes off what notes apps and Markdown put around a line: bullet, checkbox, emphasis, link. */
export function stripMarkup(line) {
  const linked = takeLink(line.trim());
  const plain = withoutEmphasis(linked.text);
  const unbulleted = plain.replace(BULLET, '');
  const unboxed = unbulleted.replace(UNTICKED, '');
  const ticked = TICKED.test(unbulleted) || STRUCK.test(unboxed);
  const text = unboxed.replace(TICKED, '').replace(STRUCK, '$1');
  const hasBox = text !== unbulleted;
  return { text: withoutEmphasis(text), link: linked.link, ticked, hasBox, isItem: text !== plain };
}
