/** Ways to take a safeguard out from outside the product, to show that the judge notices. */
export const withoutSafeguard = {
  idempotency(device) {
    device.rewrite = (request) => ({ ...request, key: undefined });
  },

  /** Every save claims to build on whatever the server holds. */
  version(device) {
    device.rewrite = async (request, client) => {
      if (request.method === "DELETE") return { ...request, query: {} };
      if (request.method !== "PUT") return request;
      const { version } = (await client.send("GET", request.path)).body;
      return { ...request, body: { ...request.body, version } };
    };
  },

  /** A write returns at once and reaches the disk later, in order. */
  storage(device, clock) {
    const { aroundStorage } = device;
    device.aroundStorage = (name, call) => {
      const later = () =>
        void clock
          .sleep(1000)
          .then(call)
          .catch(() => {});
      return aroundStorage(name, name === "set" || name === "remove" ? later : call);
    };
  },
};
