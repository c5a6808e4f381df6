<resources>
    <color name="launch_background">#0d3f41</color>
</resources>
