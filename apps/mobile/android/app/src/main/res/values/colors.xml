<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#007C78</color>
    <color name="ic_launcher_background">#CDEEEB</color>
</resources>
