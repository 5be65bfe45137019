const THEME_NAMES = ['light', 'dark'];

function listThemeRules(): CSSStyleRule[] {
  return [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSLayerBlockRule)
    .filter((layer) => layer.name === 'theme')
    .flatMap((layer) => [...layer.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule);
}

/**
 * Makes Uniwind's ScopedTheme work as it does on a phone. In a browser, the variables of
 * global.css are declared on the root element only, so this declares them on each scope too.
 */
export function enableScopedThemes(): void {
  const rules = listThemeRules();
  const colorAliases = rules.flatMap(
    ({ style }) => style.cssText.match(/--color-[\w-]+:[^;]+;/g) ?? [],
  );
  const styleElement = document.createElement('style');
  for (const theme of THEME_NAMES) {
    const variables = rules
      .filter((rule) => rule.selectorText.startsWith(`:root:where(.${theme}`))
      .map((rule) => rule.style.cssText);
    styleElement.append(`div.${theme} { ${[...variables, ...colorAliases].join(' ')} }`);
  }
  document.head.append(styleElement);
}
