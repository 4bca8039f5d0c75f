const TAG = /<\/?(?:a|b|i|u|p|br|em|ol|ul|li|div|span|strong|html-blob)(?: [\w-]+="[^"<]{0,2000}")* ?\/?>/g;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

/** Google Calendar writes a description as HTML. Any other text in angle brackets stays, and so does a link's address. */
export function withoutMarkup(text: string): string {
  if (text.search(TAG) < 0) return text;
  return text
    .replace(/<a href="([^"<]*)"[^<>]*>([^<]*)<\/a>/g, (_, address: string, label: string) =>
      address.includes(label) ? label : `${label} (${address})`,
    )
    .replace(TAG, (tag) => (/^<(br|\/p|\/li|\/div|[ou]l)/.test(tag) ? '\n' : ''))
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (_, name: string) => ENTITIES[name]!)
    .trim();
}
