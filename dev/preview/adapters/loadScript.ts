const scriptPromises = new Map<string, Promise<unknown>>();

/** Loads a library that Metro cannot bundle, once. The library defines its own global. */
export async function loadScript(url: string): Promise<void> {
  if (!scriptPromises.has(url)) {
    const promise = new Promise((resolve, reject) => {
      const script = document.createElement('script');
      script.type = url.endsWith('.mjs') ? 'module' : 'text/javascript';
      script.src = url;
      script.onload = resolve;
      script.onerror = () => reject(new Error(`Could not load script ${url}`));
      document.head.append(script);
    });
    scriptPromises.set(url, promise);
  }
  await scriptPromises.get(url);
}
