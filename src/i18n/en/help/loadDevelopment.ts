import type { HelpArticle } from "../../helpArticle";

export const loadDevelopmentArticles = {
  loadTestList: {
    title: "Your load tests",
    summary: "Every Ladder, OCW and comparison, with the unfinished ones first.",
    sections: [
      {
        heading: "What the tests are",
        body: "A Ladder and an OCW look for a powder charge whose point of impact barely moves when the charge varies a little. A Ladder fires one shot for each charge. OCW stands for optimal charge weight, and fires a group for each. A comparison keeps the charge and varies something else: the seating depth, or a primer, lot or pellet.",
      },
      {
        heading: "Planned, recording, recorded",
        body: "A planned test can still be edited. Start recording fixes the plan. The test is recorded when you save its last charge or choose Finish test or Stop here, and then opens on its result.",
      },
      {
        heading: "Deleting a test",
        body: "Open the test and scroll to Delete test. Its shots, photos and PDF go with it, but its pressure signs and maximum still limit that load and powder. Deleting a rifle or a load also deletes its tests.",
      },
    ],
  },
  loadTestPlanner: {
    title: "Planning a test",
    summary: "Choose the charges, and see what to load before you go to the range.",
    sections: [
      {
        heading: "Charges",
        body: "Enter the start charge and the step in grains, and from 3 to 20 charges with 1 to 5 shots each. To load lists every charge and counts the rounds.",
      },
      {
        heading: "A comparison",
        body: "Choose Seating depth and enter a start and a step, to 0.01 mm or 0.001 in, or choose Named and name each primer, lot or pellet. It takes 2 to 10 variants of 2 to 30 shots each. Few variants with many shots prove more than many with few. For a handload, enter the powder and the charge, so that your limits apply. Seating depth and primers change pressure too.",
      },
      {
        heading: "Your manual's maximum",
        body: "Boreline supplies no load data and can't tell whether a charge is safe. Take the start and the maximum from a current manual for your powder, bullet and case. If you enter the maximum, a plan that goes above it can't be saved.",
      },
      {
        heading: "Limits follow the load and powder",
        body: "The lowest maximum and the lightest charge with pressure signs apply to every test of that load and powder. They follow a duplicate and a load made by Use this charge, unless you give it a lighter bullet. A plan that reaches the signs can't be saved. If a limit was entered by mistake, correct it in the test that the message names. If that test is deleted, tap the bin beside the limit.",
      },
      {
        heading: "Plan OCW from Ladder",
        body: "On a Ladder's result, this copies the load, the powder, the maximum and the charges of the suggested node, or the charges you fired if there is no node. Nothing at or above a charge with pressure signs is copied. The distance starts at 100 m or 100 yd, and you can change everything.",
      },
    ],
  },
  loadTestOverview: {
    title: "A planned test",
    summary: "The charges to load, and how far the recording has got.",
    sections: [
      {
        heading: "At the bench",
        body: "To load lists every charge or variant with its rounds. Mark each case or box row so that they cannot be mixed up. A Ladder's holes take the numbers of its charges.",
      },
      {
        heading: "At the range",
        body: "Check the distance shot beside Start recording. Edit plan changes anything until you start; after that, Correct details does. Once you have started, tap a charge to go straight to it.",
      },
    ],
  },
  loadTestRecording: {
    title: "Recording a test",
    summary: "Every velocity and impact is stored as you enter it, so you can leave at any time.",
    sections: [
      {
        heading: "Round-robin",
        body: "Enter a shot and tap Next charge. The keyboard stays on the same shot, and the last charge leads back to the first. When all the shots of a charge are in, tap Save charge. A shot needs only its velocity or its impact, and you can save with shots missing. Once every charge is in, as after an import, Finish test saves them all.",
      },
      {
        heading: "A comparison",
        body: "Each variant is recorded as a charge is, on its own aim point. With more than five shots, tap Velocities to open their fields. Pressure signs on one variant count against the test's charge, and so against every variant.",
      },
      {
        heading: "Wrong distance or charge",
        body: "Tap the distance at the top to correct it, or the weight of a charge that you misloaded.",
      },
      {
        heading: "Velocities",
        body: "If your chronograph reads in the other unit, tap the unit in the first field and the empty fields follow. A velocity that isn't valid stays as you typed it, but is left out of the figures until you correct it. One that is far from the others still counts, and Boreline asks about it.",
      },
      {
        heading: "Marking impacts",
        body: "The diamond is your aim point. Tap where each shot hit, and drag a ring to adjust it. For two shots in one hole, tap it twice. To skip a shot that missed the paper, choose the next one under Selected shot. A Ladder shows all its charges on one target, numbered by charge.",
      },
      {
        heading: "Zooming and moving",
        body: "Pinch, or use plus and minus. The third button fits every impact. Move the target with two fingers, or start sideways with one; dragging up or down scrolls the screen.",
      },
      {
        heading: "Called flyers",
        body: "If you know that you pulled a shot, select it and switch on Called flyer. It stays on the target, dashed, but is left out of the group and the node. Its velocity still counts.",
      },
      {
        heading: "Pressure signs",
        body: "Switch on Pressure signs and fire nothing at or above that charge. Stop here ends the test, keeps what you entered and leaves the rest unfired.",
      },
      {
        heading: "The target photo",
        body: "Boreline offers the camera after each OCW charge, after each variant of a comparison, and at the end of a Ladder. If you walk to the target last, answer No and add impacts and photos later in Correct details.",
      },
    ],
  },
  chronographImport: {
    title: "Importing a chronograph file",
    summary: "Fill a test's velocities from an export, and check them before anything changes.",
    sections: [
      {
        heading: "Getting the file",
        body: "Export the session from your chronograph's app, or copy it from its card, to the files on this phone. Boreline reads Garmin Xero, LabRadar, MagnetoSpeed and Athlon exports, FIT files straight from a Xero, and any list with one velocity on each line. A CSV can be up to 1 MB and an XLSX up to 10 MB. If the file names no unit, you choose it.",
      },
      {
        heading: "Your own table",
        body: "Give it a row for each shot, headed like Charge and Velocity, or a row for each charge, headed like Charge, V1, V2 and V3. Other columns and averages are ignored. Each charge becomes one series.",
      },
      {
        heading: "Several series",
        body: "Tap the series of this test in the order you fired them. They are listed earliest first if the file has their times. By series gives a series to the charge, seating depth or variant in its name, and the others to the remaining charges in the order you tapped. If each charge has its own file, choose all the files at once.",
      },
      {
        heading: "Order and charges",
        body: "In order fills one charge before the next. Round-robin gives one reading to each charge in turn. Tap a charge to skip it. Each shows the average it would get: if these don't rise with the charge, check the order.",
      },
      {
        heading: "Sighters and missed shots",
        body: "The cross drops a reading that isn't part of the test, and the later ones move up. The plus inserts a missed shot above a reading, and the later ones move down; use it too for a shot you didn't fire. A reading of 0 is already a missed shot.",
      },
      {
        heading: "Readings that look wrong",
        body: "A reading far from the trend of the others is marked, and is imported unless you act. Drop them leaves out every marked reading, such as a neighbour's shots, and the later ones move up. If they were your shots but the chronograph misread them, tap Mark missed: the later readings stay with their charges.",
      },
      {
        heading: "Velocities you already entered",
        body: "A reading replaces the velocity of its shot, and a missed shot clears it. The preview shows each one, and Boreline asks first. Shots after the last reading keep theirs.",
      },
    ],
  },
  loadTestResult: {
    title: "Reading a result",
    summary: "The suggested node, the charts and the figures of each charge.",
    sections: [
      {
        heading: "The suggested node",
        body: "The node is the three charges in a row whose group centres move least from one to the next. Each needs an impact, and a tie goes to the lighter charges. Nothing at or above a charge with pressure signs is suggested, and nothing above your maximum, even if these come from another test of the load and powder. Confirm a node with more shots before you rely on it.",
      },
      {
        heading: "What the numbers prove",
        body: "The rule always names a node, even if all charges shoot alike. The sentence under it is about the whole test, not the node: it says whether the centres move more than the scatter within the groups explains. Identical charges still pass about 1 time in 20, so a node is never proven. Called flyers and charges at or above pressure signs take no part, and one shot per charge cannot tell.",
      },
      {
        heading: "The 90% ranges",
        body: "A few shots give only a rough SD: after three, the true SD may be anywhere from 0.6 to 4.4 times the one you measured. Expected radius is the Rayleigh estimate of the mean radius that many shots would give. It is larger than the one measured on the paper, because a small group sits closer to its own centre than to the true one.",
      },
      {
        heading: "Groups",
        body: "Group is the distance between the centres of the two widest holes, and Vertical is the height between the highest and the lowest. Mean radius is the average distance from the group's centre. Each needs two impacts, and shows a dash otherwise. Tap a charge to see its shots.",
      },
      {
        heading: "Velocities",
        body: "Avg is the average, SD the sample standard deviation, and ES the extreme spread from slowest to fastest. SD and ES need two velocities.",
      },
      {
        heading: "Why Garmin's SD is lower",
        body: "Garmin divides by the number of shots, which gives the population SD: the spread of just those shots. Boreline divides by one fewer, which gives the sample SD: an estimate for the rounds you have yet to fire. For the same readings Garmin's is 18% lower with three shots, and 11% lower with five.",
      },
      {
        heading: "Use this charge",
        body: "Take the middle of the node, or tap any charge in the table. A new load opens with the tested bullet and that charge's average velocity. Enter its zero height and save; nothing is stored before that, and the tested load stays as it is. It isn't offered without a velocity, above your maximum, or at or above a charge with pressure signs.",
      },
      {
        heading: "Export PDF",
        body: "The report has the distance shot, the node, the charge table, the charts, every shot and as many photos as fit, up to 40. It names any that it leaves out. It leaves this phone only if you share it.",
      },
    ],
  },
  comparisonResult: {
    title: "Reading a comparison",
    summary:
      "Which seating depth, primer, lot or pellet groups best, and whether the shots prove it.",
    sections: [
      {
        heading: "Tightest",
        body: "The variant with the smallest mean radius is named only if the shots prove it tighter than at least one other. The card also lists those it can't be told from: any of them may be as good. No clear winner means that chance alone could give these groups. A variant with pressure signs is never named, nor is one whose charge is beyond your limits.",
      },
      {
        heading: "The ranking",
        body: "The square is the mean radius that many shots would give, and its line is the 90% range. It uses every hole but the called flyers, so it says more than the two widest holes do. A variant needs two impacts to be ranked. Velocity SD is ranked in the same way, from two velocities.",
      },
      {
        heading: "The groups",
        body: "Each is drawn around its own centre, all at one scale. The heading gives the width of the ring. Tap one to see its shots.",
      },
      {
        heading: "What counts as proof",
        body: "Tap What is proven under a ranking. Each pair is compared by the ratio of its variances (an F-test), and the bar rises with the number of pairs. Identical variants give a false difference, in groups or in velocity, at most 1 time in 20. This assumes roughly round groups shot in like conditions, so fire the variants in turn if the wind is changing.",
      },
      {
        heading: "How many shots would settle it",
        body: "For a pair that isn't proven, this is the total for each variant that would prove it 4 times in 5, if the difference is as large as it looks now. It often turns out smaller, so take the number as a rough guide. If a pair is too close to settle, choose on price or supply.",
      },
    ],
    linkedIds: ["loadTestPlanner", "correctDetails"],
  },
  correctDetails: {
    title: "Correct details",
    summary: "The one place to change a recorded test.",
    sections: [
      {
        heading: "Distance and charges",
        body: "Change the distance shot, the powder, the maximum, a charge weight, a variant's name or depth, or the notes, then tap Save details. MOA and MIL are worked out again; sizes on the paper stay the same. Enter what you really loaded, even out of order. Boreline asks before it records a charge above your maximum or at pressure signs, marks it, and never suggests it.",
      },
      {
        heading: "Shots and photos",
        body: "Tap Shots beside a charge to change its velocities, impacts, flyers, photos and pressure signs. These are stored as soon as you change them, and Discard leaves them as they are. Export the PDF again to get the corrected report.",
      },
    ],
  },
  correctShots: {
    title: "Correcting shots",
    summary: "Add or change the shots of a recorded test, such as after walking to the target.",
    sections: [
      {
        heading: "Impacts and velocities",
        body: "Tap the target to mark a missing impact, or drag one to move it. Undo takes back the last change to an impact. Type over a velocity to correct it, or clear it if the reading was wrong.",
      },
      {
        heading: "Saving",
        body: "Every change is stored as you make it, and the groups, charts and node follow at once.",
      },
    ],
  },
  photos: {
    title: "Target photos",
    summary: "Photos are kept inside Boreline, on this phone.",
    sections: [
      { heading: "Looking closer", body: "Pinch or double-tap to zoom, and drag to move around." },
      {
        heading: "Size",
        body: "Boreline keeps its own copy of each photo, at most 2048 pixels on the long side. Removing it does not touch your photo library.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
