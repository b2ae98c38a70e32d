// A MonitorSource is where advertisements come from:
//   listen({ onAdvert, onTrouble })  starts, and gives the function that stops. It has one caller at a time.
//     onAdvert({ address, name, rssi, data }), where `data` is the manufacturer data in base64
//     onTrouble(a name from MONITOR_MESSAGES, or null once it is over)
//   askPermission()                  raises the system's prompt, where there is one to raise
//   hearsInBackground                whether frames go on arriving with the screen locked
//   standIn                          the controls of a scripted monitor, or null
export { bleSource as monitorSource } from './bleSource';
