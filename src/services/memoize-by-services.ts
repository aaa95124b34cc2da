import type { Services } from "./services";

/**
 * Returns a getter that creates one instance for each `Services` object. The app therefore has one
 * instance of each store, and a test that passes new services gets new stores.
 */
export function memoizeByServices<Instance extends object>(
  createInstance: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return (services) => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}
