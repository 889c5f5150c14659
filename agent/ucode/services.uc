// The device's services on ubus. A call gives null if its service is absent or stuck.

const TIMEOUT_S = 5;
const HOSTAPD = 'hostapd.';

const ubus = require('ubus').connect(null, TIMEOUT_S);

const call = (object, method, message) =>
  ubus.call(object, method, message ?? {});

/** The interface that a ubus object stands for, if it is one of hostapd's. */
const interfaceOf = (object) =>
  index(object, HOSTAPD) == 0 ? substr(object, length(HOSTAPD)) : null;

return {
  call,
  interfaceOf,
  isRunning: (object) => index(ubus.list() ?? [], object) >= 0,
  callHostapd: (ifname, method, message) =>
    call(HOSTAPD + ifname, method, message),
  accessPoints: () => sort(filter(map(ubus.list() ?? [], interfaceOf), length))
};
