import type { HelpArticle } from "../../helpArticle";

export const rifleArticles = {
  rifleList: {
    title: "Your rifles",
    summary: "A rifle holds the scope details. Each of its loads has its own zero.",
    linkedIds: ["rifleFile"],
    sections: [
      {
        heading: "Switching",
        body: "The rifle marked In use is the one in the solver. To switch quickly, tap the card at the top of the solver and choose a load.",
      },
      {
        heading: "Searching",
        body: "Search loads finds a load by any of its text: its name, rifle, powder, charge, primer, case, lots or notes. Type several words to narrow the list.",
      },
      {
        heading: "Two scopes on one rifle",
        body: "Add the rifle once for each scope, since the sight height and click value differ. Duplicate saves typing it again.",
      },
    ],
  },
  rifleDetail: {
    title: "A rifle and its loads",
    summary: "Open a load to see its zeros, or add another.",
    sections: [
      {
        heading: "Twist",
        body: "RH is a right-hand twist and LH a left-hand one. 1:10 in is one turn in 10 inches.",
      },
      {
        heading: "Duplicate",
        body: "Makes a copy of the rifle with each of its loads and their last zeros. Tests and log entries stay with the original, as do the barrel's round count and cleanings.",
      },
      {
        heading: "Delete",
        body: "Deleting a rifle also deletes its loads, zeros and tests. Its sessions and field entries stay in the log without a rifle.",
      },
    ],
  },
  rifleEditor: {
    title: "Setting up a rifle",
    summary: "The solver needs the sight height and the click value.",
    sections: [
      {
        heading: "Sight height",
        body: "Measure from the centre of the bore to the centre of the scope tube. Most scoped rifles are between 38 and 70 mm (1.5 to 2.8 in). It matters most at short range and for air rifles. The choices under the field are typical figures to start with.",
      },
      {
        heading: "Click value",
        body: "It is printed on the turret, the dial on top of the scope, or under its cap. Tap the one that matches, or type another: 1/8 MOA is 0.125, and 0.5 cm at 100 m is 0.05 MIL. With the wrong one, every count of clicks is wrong.",
      },
      {
        heading: "Travel per turn",
        body: "The MIL or MOA in one full revolution of the elevation turret: 100 clicks of 0.1 MIL are 10. With it, 11.7 MIL also reads 1 turn + 1.7 wherever you dial, counted from your zero. The printed range card shortens that to 1+1.7.",
      },
      {
        heading: "Twist rate",
        body: "The barrel length in which the rifling turns once: enter 8 for a 1:8 barrel, or 203 for one marked in millimetres. Drop and wind drift do not need it. Stability, spin drift and crosswind jump do.",
      },
      {
        heading: "Twist direction",
        body: "Nearly all barrels are right-hand: seen from the breech, the rifling turns clockwise. A right-hand twist drifts the bullet to the right.",
      },
    ],
  },
  loadEditor: {
    title: "Setting up a load",
    summary: "Weight, velocity, BC and the zero decide the trajectory.",
    linkedIds: ["recipe"],
    sections: [
      {
        heading: "Find your bullet",
        body: "Search for your bullet, factory cartridge or pellet, and the editor fills in the maker's figures. You can change any of them.",
      },
      {
        heading: "BC and drag model",
        body: "The BC, or ballistic coefficient, says how well a bullet keeps its speed: the higher it is, the less the shot drops and drifts. Take it from the box or the maker, with the drag model it belongs to. A G1 figure is roughly twice the G7 figure for the same bullet, so mixing them up gives a large error. A BC printed without a drag model is G1.",
      },
      {
        heading: "When a value is questioned",
        body: "A value that looks like a slip, such as grams typed as grains, a G1 figure under G7 or a pellet at 780 m/s, must be answered before you save. Take the likely reading or keep yours. The Solver asks the same about a load you saved earlier.",
      },
      {
        heading: "Which BC is used",
        body: "A pellet uses its pellet BC. A bullet uses its multi-BC bands if it has any, and otherwise its ballistic coefficient. The others are kept under Size, multi-BC, powder.",
      },
      {
        heading: "Multi-BC bands",
        body: "Each band applies from its velocity upwards, until the next band starts. Enter them in any order. The slowest band reaches down to 0, whatever you type for it. The line under each band shows where it applies.",
      },
      {
        heading: "Muzzle velocity",
        body: "Use a chronograph if you can. The figure on the box comes from a test barrel and can be well off in yours. If you know only an air rifle's power, change the velocity until the energy under it matches.",
      },
      {
        heading: "Zero",
        body: "Enter the distance you zeroed at and the air on that day. If the group sits above or below the aim point there, enter that as the zero height; if it sits to one side, open Zero off centre. Saving keeps this as the last zero, exactly as you typed it. Not zeroed yet? Enter the distance you want and press Save & sight in.",
      },
      {
        heading: "Stability",
        body: "With the rifle's twist rate and the bullet's diameter and length, the editor shows the Miller stability factor. From 1.4 the bullet is stable. Below that it is marginal, and below 1.0 it is likely to tumble. The rule reads low for bullets with a plastic tip.",
      },
      {
        heading: "Powder temperature",
        body: "Chronograph the load on a cold day and a warm one, and divide the difference in velocity by the difference in temperature. 840 m/s at 0 °C and 850 m/s at 20 °C is 0.5 m/s per °C.\n\nThe solver then adjusts the velocity to its air temperature, and works out your zero with the velocity on the day you zeroed.",
      },
    ],
  },
  projectileLibrary: {
    title: "Finding your bullet",
    summary: "Search makers' figures for bullets, factory cartridges and pellets.",
    sections: [
      {
        heading: "Searching",
        body: "Type what you know, in any order: 6.5 140 ELD, 175 SMK, 30-06 Core-Lokt, or the product number on the box. The filters narrow the list by calibre, maker and kind. If nothing has every word, the nearest of that calibre and weight are listed: take one only if it has the same shape.",
      },
      {
        heading: "What is filled in",
        body: "The name, weight, diameter, BC and drag model, and the length if the maker gives one. You get the G7 figure where one is published, and otherwise G1. A cartridge also brings its advertised velocity, which comes from the maker's test barrel.",
      },
      {
        heading: "How far to trust it",
        body: "The figures were copied from makers' lists by other people, most in 2026, so compare them with your box. Some makers, such as JSB and Eley, are missing. Most pellet BCs name no drag model and are taken as G1.",
      },
    ],
  },
  boxBc: {
    title: "Using the box",
    summary: "Two velocities from the maker's table give the BC.",
    sections: [
      {
        heading: "What to copy",
        body: "Take the muzzle velocity and one later velocity from the same table, even if you have chronographed your own. The longest distance gives the best result. They must differ by at least 20 m/s (66 fps).",
      },
      {
        heading: "Which drag model",
        body: "Makers work out most tables with G1, so leave it there unless the table says G7. The result is for standard air: 15 °C at sea level.",
      },
    ],
  },
  loadDetail: {
    title: "A load and its zeros",
    summary: "What the load is, how it has shot, and the last zero, which the solver always uses.",
    linkedIds: ["recipe", "boxLabel", "rifleFile"],
    sections: [
      {
        heading: "Velocity and SD",
        body: "The velocity is the average of your newest string, or of the charge that the load was made from. Until you have either, it is the figure you entered. The SD combines all of those shots, each against its own day's average, so a cold day and a warm one don't inflate it.",
      },
      {
        heading: "Mean radius",
        body: "The average distance of a shot from the centre, estimated from every group logged with this load and from the charge it was made from. A group measured on a photo tells more than a typed size. A test's other charges never count.",
      },
      {
        heading: "History",
        body: "Each string shows its average, each session its best group, and each test the charge that you took or that it suggests. Tap one to open it.",
      },
      {
        heading: "Earlier zeros",
        body: "When you save a change to the zero, a BC or the bullet length, the old values move to Earlier zeros with their date. Saving without such a change adds nothing.",
      },
      {
        heading: "Duplicate",
        body: "Makes a copy with the same last zero. Use it for a new batch or a different charge. The Solver stays on its load until you choose another.",
      },
      {
        heading: "Delete",
        body: "If the Solver was using this load, it moves to another, of the same rifle if there is one, and tells you which.",
      },
    ],
  },
  recipe: {
    title: "Keeping a recipe",
    summary: "Write down what is in the round, so that you can build it again.",
    linkedIds: ["reloadingSafety", "boxLabel"],
    sections: [
      {
        heading: "What to enter",
        body: "Edit the load and open Recipe. Every field is optional, and powders, primers and cases that you have named before are offered again. For factory ammunition or pellets, enter just the lot. Boreline supplies no load data.",
      },
      {
        heading: "Lengths",
        body: "Overall length, or COAL, runs from the case head to the bullet's tip. Base to ogive is measured with a comparator, and holds only for that comparator. Jump is how far the bullet travels before it meets the lands.",
      },
      {
        heading: "From a test",
        body: "Use this charge copies the tested load's recipe with the test's powder and charge, and lists the test in the new load's history.",
      },
      {
        heading: "Changing a recipe",
        body: "Strings and groups stay with their load. For another charge or component, duplicate the load and change the copy, so that their results stay apart.",
      },
      {
        heading: "When a charge is flagged",
        body: "Boreline asks before it saves a charge that reaches pressure signs, or passes the maximum, in one of this rifle's tests with that powder and a bullet no heavier. The warning stays on the load and its label. No warning doesn't mean that a charge is safe.",
      },
    ],
  },
  boxLabel: {
    title: "Printing box labels",
    summary: "One sheet of ten labels with the load, its rifle and its recipe.",
    sections: [
      {
        heading: "Printing",
        body: "Print labels makes a PDF and opens the share sheet, where you can print or save it. Print at 100%, not fitted to the page. Cut along the frames, or use the label sheet named on the screen after a trial on plain paper.",
      },
      {
        heading: "Date and rounds",
        body: "Each label has a line for the number of rounds. Turn off Loaded today to write the date too, and keep the spare labels for the next batch.",
      },
    ],
  },
  rifleFile: {
    title: "Sharing a rifle or load",
    summary: "One small file that another Boreline can add to its rifles.",
    linkedIds: ["zeroingGuide", "reloadingSafety"],
    sections: [
      {
        heading: "Sending one",
        body: "Tap Share rifle or Share load at the end of its page. The file holds the rifle, its loads or that one load, and each last zero. A recipe goes only if you turn it on. Notes, zero offsets, tests and the log never do.",
      },
      {
        heading: "Adding one",
        body: "In All rifles, tap Import a rifle or load and choose the file. Check the preview, then add it as a new rifle, or add its loads to one of yours. Nothing is replaced: a name that you already use gets a number.",
      },
      {
        heading: "It came from another rifle",
        body: "Your barrel gives its own velocity and point of impact, and a charge that suits one chamber can be dangerous in another. The load says so until you tap Checked in my rifle on its page.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
