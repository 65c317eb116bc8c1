import { expect, it } from 'vitest';

import { html } from './html';

it('escapes interpolated text but not nested templates', () => {
  const text = `<i a="1">'&`;
  const escapedText = '&lt;i a=&quot;1&quot;&gt;&#39;&amp;';

  expect(html`<p>${[text, html`<b>${text}</b>`]}</p>`.markup).toBe(
    `<p>${escapedText}<b>${escapedText}</b></p>`,
  );
});

it('renders zero but not false, null or undefined', () => {
  expect(html`${0}${false}${null}${undefined}`.markup).toBe('0');
});
