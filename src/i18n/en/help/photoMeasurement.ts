import type { HelpArticle } from "../../helpArticle";

export const photoMeasurementArticles = {
  photoMeasurement: {
    title: "Measuring on a photo",
    summary: "Turn a photo of the target into impacts, a group size and the clicks to dial.",
    sections: [
      {
        heading: "Where to find it",
        body: "Tap Measure on photo while you record a test, in Correct details once it is recorded, or on a group while you edit a session.",
      },
      {
        heading: "Taking the photo",
        body: "Flatten the target and get all four corners of the sheet into the photo. A slanted view is corrected from them. If the photo lies on its side, turn it with the button in its corner until the top of the target is up.",
      },
      {
        heading: "Scale",
        body: "Choose A4, Letter or Other, and tap the four corners of the sheet in any order. For Other, enter the width and height; a printed frame works too. If the corners are not in view, choose 2 points, tap two points a known length apart, such as grid lines or the ends of a ruler, and enter that length. Two points can't correct a slant, so that photo must be square-on. Check the grid of a home-printed target with a ruler: printers often shrink it.",
      },
      {
        heading: "Aim point and holes",
        body: "Tap the aim point, then the centre of each hole. Pinch or use plus and minus to zoom, drag the photo to move it, and drag a mark to adjust it. While a shot is unmarked, every tap adds a hole, so tap twice for two shots in one hole. To remove a mark, hold your finger on it, then tap the bin. To skip a shot that missed, mark it anywhere and remove it at the end.",
      },
      {
        heading: "Several groups on one photo",
        body: "The arrows above the photo change the charge or group. All of them share the scale, and each has its own aim point. A Ladder has one aim point, and each tap marks its next charge; use the arrows to skip one. Save names any charge of the photo that still has no hole.",
      },
      {
        heading: "The clicks",
        body: "Dial to aim point gives the clicks that move the centre of the group onto the aim point: U is up, D down, L left and R right. It uses your rifle's click value and the distance shot, and leaves called flyers out. A session without a rifle uses the click value in Settings.",
      },
      {
        heading: "Correcting it later",
        body: "A measured photo shows its marks everywhere, also in the PDF. To change them, choose the same photo again. Correcting the scale updates every charge or group on that photo. A measured charge shows the photo behind its grid, and moving an impact there moves its mark too. If you remove the photo, the impacts and sizes stay.",
      },
    ],
  },
  groupPicture: {
    title: "Sharing a picture of a group",
    summary: "Make an image of a group with its size, distance and load, to post or send.",
    sections: [
      {
        heading: "Where to find it",
        body: "In the result of a test, tap a charge with at least two impacts, then Share picture. In a session, it is under each group that you measured on a photo.",
      },
      {
        heading: "What it shows",
        body: "A measured group is shown on its photo, and a tapped group on the grid. The dashed line joins the two widest holes, the cross is the centre of the group, and the diamond is the aim point. A called flyer is dashed and isn't counted in the size.",
      },
      {
        heading: "What it leaves out",
        body: "The picture is exactly what the screen shows. It has no venue, position or date, and none of the hidden data of the original photo. Boreline deletes its copy when you leave the screen.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
