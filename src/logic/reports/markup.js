import escapeHtml from 'escape-html';

// All text reaches a report's page through this one function.
export const element = (tag, text, attributes = '') => `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;

export const optional = (tag, text, attributes) => (text ? element(tag, text, attributes) : '');

export const ASIDE = ' class="aside"';
