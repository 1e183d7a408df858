/** A pair and a single shooter, in the layout of the device's export. */
export const SHOT_MARKER_LINES = [
  "ShotMarker Archived Data (generated Mar 20 2024)",
  "Exported 2 strings from Mar 16 of 12 total in archive",
  "",
  "Mar 16 2024,Pairs,#7 (),1800 x 1800,NRA Long Range FC at 1000y,19-1X,18-0X,",
  ",time,tags,id,score,temp C,x mm,y mm,v fps",
  ",1:53.24 pm,sighter,RS1,8,12,300,20,1850",
  ",1:54.10 pm,,1,10,12,-100,0,1901",
  ",1:54.50 pm,,R1,X,12,10.5,-20,1850",
  ",1:55.30 pm,,2,8,12,0,300,1899",
  ",1:56.15 pm,,R2,9,12,200,0,1848",
  "",
  "Mar 16 2024,Practice,#7 (),1800 x 1800,ICFRA Target Rifle 600y at 600y,9-1V,",
  ",time,tags,id,score,temp C,x mm,y mm,v fps",
  ",9:05.00 am,,1,V,9,5,5,2100",
  ",9:06.00 am,,2,4,9,-200,40,2104",
];

/** The export without its titles, its leading column and its last column. */
export const RESAVED_SHOT_MARKER_LINES = SHOT_MARKER_LINES.filter((line) =>
  line.startsWith(","),
).map((line) => line.split(",").slice(1, -1).join(","));
