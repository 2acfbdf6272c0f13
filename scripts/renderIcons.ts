/** Renders the app icon in all its forms, and the splash image, into assets/images. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

// Every drawing is on a 200 x 200 canvas.
const SKY = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#1668A8"/><stop offset=".62" stop-color="#8CC6E2"/></linearGradient>
  <rect width="200" height="200" fill="url(#sky)"/>`;

// The bands run past the canvas, so that they still fill it when the scene is scaled down.
const SCENE = `<circle cx="124" cy="92" r="32" fill="#FFE3A1"/>
  <path d="M-100 114 Q-50 124 0 114 T100 114 T200 114 T300 114 V300 H-100Z" fill="#1A9BBF"/>
  <path d="M-100 134 Q-50 122 0 134 T100 134 T200 134 T300 134 V300 H-100Z" fill="#0D7FA4"/>
  <path d="M-100 154 Q-50 166 0 154 T100 154 T200 154 T300 154 V300 H-100Z" fill="#07607F"/>
  <path d="M-100 184 Q-40 190 0 180 T110 174 T200 176 T300 172 V300 H-100Z" fill="#EFDDB4"/>`;

const GLYPH = `<path d="M56 88 a44 44 0 0 1 88 0Z" fill="#FFF"/>
  <path d="M20 118 q20 -16 40 0 t40 0 t40 0 t40 0 M20 154 q20 -16 40 0 t40 0 t40 0 t40 0"
    fill="none" stroke="#FFF" stroke-width="16" stroke-linecap="round"/>`;

function scaleAroundCenter(drawing: string, scale: number): string {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -100)">${drawing}</g>`;
}

function renderImage(name: string, drawing: string, width: number): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${drawing}</svg>`;
  writeFileSync(
    `assets/images/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng(),
  );
}

renderImage('icon', SKY + SCENE, 1024);
// Android shows the middle two thirds of an adaptive icon's layers.
renderImage('icon-background', SKY, 1024);
renderImage('icon-foreground', scaleAroundCenter(SCENE, 0.67), 1024);
renderImage('icon-monochrome', scaleAroundCenter(GLYPH, 0.52), 1024);
renderImage('icon-notification', GLYPH, 96);
renderImage(
  'splash',
  `<clipPath id="disc"><circle cx="100" cy="100" r="100"/></clipPath><g clip-path="url(#disc)">${SKY}${SCENE}</g>`,
  640,
);
