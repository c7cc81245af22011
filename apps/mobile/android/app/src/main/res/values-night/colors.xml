<resources>
    <color name="background">#1E2124</color>
    <color name="accent">#45CFC6</color>
</resources>
