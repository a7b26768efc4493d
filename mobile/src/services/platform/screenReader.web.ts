// A live region is read out only if it was on the page before its text changed.
const region = document.createElement('div');
region.setAttribute('role', 'status');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(message: string) {
  region.textContent = message;
}

export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
