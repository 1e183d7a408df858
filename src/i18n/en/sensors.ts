const MOTION_DENIED = "Motion & Fitness access is off.";

export const sensors = {
  failed: "{{reason}} Nothing was changed.",
  barometer: {
    read: "Read the barometer",
    denied: MOTION_DENIED,
    timeout: "The barometer gave no reading in time.",
  },
  compass: {
    read: "Read the compass",
    hint: "Hold the phone flat, away from the rifle, with its top towards the target.",
    denied: "Location access is off, and the compass needs it to find true north.",
    timeout:
      "The compass didn't find true north in time. Use your latitude first, wave the phone in a figure of eight, and try again.",
  },
  inclinometer: {
    read: "Measure the angle",
    hint: "Lay the phone's long edge along the barrel, or sight along it, with its top towards the target. Tap here to take the angle.",
    liveLabel: "Live angle {{figure}} {{slope}}, {{steadiness}}",
    accept: "Use this angle",
    waiting: "reading",
    steady: "Steady",
    unsteady: "Hold still",
    denied: MOTION_DENIED,
    timeout: "The tilt sensor gave no reading in time.",
  },
  latitude: { read: "Use my latitude" },
} as const;
