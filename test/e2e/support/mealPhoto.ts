import type { Page } from '@playwright/test';

const BOWL_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
  <rect width="400" height="300" fill="#c98f5a"/>
  <path d="M0 60h400M0 135h400M0 210h400M0 285h400" stroke="#b97f4c" stroke-width="3"/>
  <circle cx="196" cy="158" r="122" fill="#00000022"/>
  <circle cx="190" cy="150" r="120" fill="#f7f4ee"/>
  <circle cx="190" cy="150" r="102" fill="#c8863a"/>
  <g fill="none" stroke="#f6d98a" stroke-width="6" stroke-linecap="round">
    <path d="M150 200q20-30 45 0t50-10M160 218q20-26 42 0t40-8M175 180q20-28 42 0t48-12"/>
  </g>
  <rect x="210" y="68" width="52" height="62" rx="4" fill="#24402c" transform="rotate(20 236 99)"/>
  <g fill="#fff"><ellipse cx="140" cy="112" rx="29" ry="23"/><ellipse cx="128" cy="166" rx="29" ry="23"/></g>
  <g fill="#f5a623"><circle cx="142" cy="112" r="13"/><circle cx="130" cy="166" r="13"/></g>
  <g fill="none" stroke="#6fb24a" stroke-width="4">
    <circle cx="190" cy="132" r="6"/><circle cx="205" cy="146" r="6"/><circle cx="184" cy="152" r="6"/>
  </g>
  <path d="M338 40l8 225M360 40l-2 225" stroke="#5b3420" stroke-width="7" stroke-linecap="round"/>
</svg>`;

/** Draws a bowl of noodles as a 4:3 JPEG. */
export async function drawMealPhoto(page: Page, width: number) {
  const dataUrl = await page.evaluate(
    async ({ svg, size }) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { svg: BOWL_SVG, size: { width, height: Math.round(width * 0.75) } },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
