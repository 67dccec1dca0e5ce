// Stands in for CSS imports: Jest does not run Tailwind, so screenshots are what check styles.
export {};
