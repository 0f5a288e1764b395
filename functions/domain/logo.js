/** The Rimside mark, shared by the app, the web pages and the icon renderer. */
export const LOGO_SVG = `<svg viewBox="0 0 64 64" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <circle cx="37" cy="16" r="14" fill="#f97316"/>
  <path d="M23 16h28M37 2v28M27 6q8 10 0 20M47 6q-8 10 0 20" stroke="#020617" stroke-width="1.3" stroke-linecap="butt" transform="rotate(20 37 16)"/>
  <path d="M12 36l9 25M52 36l-9 25M14 37l18 22 18-22M26 37l19 19M38 37L19 56M44 37l6 6M20 37l-6 6" stroke="#93c5fd" stroke-width="1.7"/>
  <path d="M8 35h48" stroke="#38bdf8" stroke-width="5"/>
</svg>`;
