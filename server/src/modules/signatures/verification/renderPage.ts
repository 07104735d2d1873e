import { createHash, X509Certificate } from 'node:crypto';
import { DateTime } from 'luxon';
import Mustache from 'mustache';
import type { Verification } from './findVerification.ts';
import { checkNotices, pageText, standingNotices } from './pageText.ts';

const STYLE = `
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0; background: #f4f6fa; color: #111827; font: 15px/1.6 'Noto Sans Lao', 'Phetsarath OT', system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 24px 16px; border-radius: 0 0 18px 18px; background: #1a237e; color: #fff; text-align: center; }
header p { margin-top: 8px; color: #c7d2fe; }
main { display: grid; gap: 12px; max-width: 560px; margin: auto; padding: 16px; }
section { display: grid; gap: 10px; padding: 14px; border-radius: 16px; background: #fff; box-shadow: 0 1px 3px #1a237e14; }
h1, h2, p, ol { margin: 0; padding: 0; }
h1 { font-size: 20px; }
h2 { color: #1a237e; font-size: 16px; }
span[lang] { display: block; }
span[lang='en'] { font-size: 0.9em; }
li { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; padding: 8px 0; border-top: 1px solid #e5e7eb; }
time, code, .hint { color: #5b6472; font-size: 13px; }
.notice { display: flex; align-items: center; gap: 12px; padding: 14px; border: 1px solid; border-radius: 12px; font-weight: 600; }
.notice i { flex: none; width: 36px; height: 36px; border: 2px solid; border-radius: 50%; font-style: normal; line-height: 32px; text-align: center; }
.success { color: #047857; background: #ecfdf5; }
.warning { color: #92400e; background: #fffbeb; }
.danger { color: #b91c1c; background: #fef2f2; }
.button { display: block; padding: 6px 16px; border: 1px solid #d1d5db; border-radius: 12px; color: #1a237e; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
label.button { border-color: #1a237e; background: #1a237e; color: #fff; }
.button:focus-within { outline: 3px solid #fbbf24; }
.button:active { opacity: 0.65; }
input { position: absolute; width: 1px; opacity: 0; }
`;

/** Hashes the chosen file in the browser, so that the server never receives it. */
const SCRIPT = `
const input = document.querySelector('input');
const hashes = input.dataset.hashes.split(' ');
async function checkFile(file) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
  const hash = Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
  if (hash === hashes[hashes.length - 1]) return 'latest';
  return hashes.includes(hash) ? 'earlier' : 'different';
}
input.addEventListener('change', async () => {
  const file = input.files[0];
  const resultId = file && (await checkFile(file).catch(() => 'unreadable'));
  document.querySelector('#file-name').textContent = file ? file.name : '';
  for (const result of document.querySelectorAll('.result')) result.hidden = result.id !== resultId;
});
`;

const partials = {
  text: '<span lang="lo">{{lo}}</span> <span lang="en">{{en}}</span>',
  notice: '<div class="notice {{tone}}"><i aria-hidden="true">{{symbol}}</i><p>{{>text}}</p></div>',
};

const TEMPLATE = `<!doctype html>
<html lang="lo">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{title.lo}} · {{title.en}}</title>
<style>${STYLE}</style>
</head>
<body>
<header><h1>{{#title}}{{>text}}{{/title}}</h1><p>{{verification.organisationName}}</p></header>
<main>
{{#standingNotice}}{{>notice}}{{/standingNotice}}
{{#verification}}
<section>
  <h2>{{#signers}}{{>text}}{{/signers}}</h2>
  <ol>{{#signatures}}<li><b>{{signerName}}</b><time>{{timeText}}</time></li>{{/signatures}}</ol>
</section>
<section>
  <h2>{{#check}}{{>text}}{{/check}}</h2>
  <p class="hint">{{#checkHint}}{{>text}}{{/checkHint}}</p>
  <label class="button"><input type="file" accept="application/pdf" data-hashes="{{hashes}}">{{#choose}}{{>text}}{{/choose}}</label>
  <div role="status"><p id="file-name" class="hint"></p>{{#checkNotices}}<div id="{{id}}" class="result" hidden>{{>notice}}</div>{{/checkNotices}}</div>
</section>
<section>
  <h2>{{#certificate}}{{>text}}{{/certificate}}</h2>
  <p class="hint">{{#certificateHint}}{{>text}}{{/certificateHint}}</p>
  {{#fingerprints}}<code>SHA-256 {{.}}</code>{{/fingerprints}}
  <a class="button" href="{{code}}/root.crt">{{#download}}{{>text}}{{/download}}</a>
</section>
<p class="hint">{{#disclaimer}}{{>text}}{{/disclaimer}}</p>
<script>${SCRIPT}</script>
{{/verification}}
</main>
</body>
</html>`;

function formatSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; style-src ${formatSourceHash(STYLE)}; script-src ${formatSourceHash(SCRIPT)}`;

function createView(
  code: string,
  { organisationName, timeZone, signatures, rootCertificatePems }: Verification,
) {
  return {
    code,
    organisationName,
    signatures: signatures.map(({ signerName, signedAt }) => ({
      signerName,
      timeText: DateTime.fromJSDate(signedAt, { zone: timeZone }).toFormat(
        "dd/MM/yyyy HH:mm '(UTC'Z')'",
      ),
    })),
    hashes: signatures.map(signature => signature.sha256).join(' '),
    fingerprints: rootCertificatePems.map(pem => new X509Certificate(pem).fingerprint256),
  };
}

/** Returns the HTML of the public page. Mustache escapes every value. */
export function renderVerificationPage(code: string, verification: Verification | null): string {
  const view = {
    ...pageText,
    checkNotices,
    standingNotice: standingNotices[verification?.standing ?? 'unknown'],
    verification: verification && createView(code, verification),
  };
  return Mustache.render(TEMPLATE, view, partials);
}
