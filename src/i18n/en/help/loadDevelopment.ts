import type { HelpArticle } from "../../helpArticle";

export const loadDevelopmentArticles = {
  loadTestList: {
    title: "Your load tests",
    summary: "Every Ladder and OCW test, with the unfinished ones first.",
    sections: [
      {
        heading: "Planned, recording, recorded",
        body: "A planned test can still be edited. Start recording fixes the plan. The test is recorded when you save its last charge or choose Stop here, and then opens on its result.",
      },
      {
        heading: "Deleting a test",
        body: "Open the test and scroll to Delete test. Its shots, photos and PDF go with it. Deleting a rifle or a load also deletes its tests.",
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
        heading: "Your manual's maximum",
        body: "Boreline supplies no load data and can't tell whether a charge is safe. Take the start and the maximum from a current manual for your powder, bullet and case. If you enter the maximum, a plan that goes above it can't be saved.",
      },
      {
        heading: "Plan OCW from Ladder",
        body: "On a Ladder's result, this copies the load, the powder, the maximum and the charges of the suggested node, or the charges you fired if there is no node. Nothing at or above a charge with pressure signs is copied. The distance starts at 100 m or 100 yd, and you can change everything.",
      },
    ],
  },
  loadTestRecording: {
    title: "Recording a test",
    summary: "Every velocity and impact is stored as you enter it, so you can leave at any time.",
    sections: [
      {
        heading: "Round-robin",
        body: "Enter a shot and tap Next charge. The keyboard stays on the same shot, and the last charge leads back to the first. When all the shots of a charge are in, tap Save charge. A shot needs only its velocity or its impact, and you can save with shots missing.",
      },
      {
        heading: "Velocities",
        body: "If your chronograph reads in the other unit, tap the unit in the first field and the empty fields follow. A velocity that isn't valid stays as you typed it, but is left out of the figures until you correct it.",
      },
      {
        heading: "Marking impacts",
        body: "The diamond is your aim point. Tap where each shot hit, and drag a number to adjust it. For two shots in one hole, mark the second nearby and drag it over. To skip a shot that missed the paper, choose the next one under Selected shot. A Ladder shows all its charges on one target, numbered by charge.",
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
        body: "Boreline offers the camera after each OCW charge and at the end of a Ladder. If you walk to the target last, answer No and add impacts and photos later in Correct details.",
      },
    ],
  },
  loadTestResult: {
    title: "Reading a result",
    summary: "The suggested node, the charts and the figures of each charge.",
    sections: [
      {
        heading: "The suggested node",
        body: "The node is the three charges in a row whose group centres move least from one to the next. Each needs an impact, and a tie goes to the lighter charges. Nothing at or above a charge with pressure signs is suggested. Confirm a node with more shots before you rely on it.",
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
        heading: "Export PDF",
        body: "The report has the distance shot, the node, the charge table, the charts, every shot and up to 40 photos. It leaves this phone only if you share it.",
      },
    ],
  },
  correctDetails: {
    title: "Correct details",
    summary: "The one place to change a recorded test.",
    sections: [
      {
        heading: "Distance and charges",
        body: "Change the distance shot, the powder or a charge weight, then tap Save details. MOA and MIL are worked out again; sizes on the paper stay the same. Each charge must be heavier than the one before.",
      },
      {
        heading: "Shots and photos",
        body: "Tap Shots beside a charge to change its velocities, impacts, flyers, photos and pressure signs. These are stored as soon as you change them. Export the PDF again to get the corrected report.",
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
