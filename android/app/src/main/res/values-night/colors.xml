<resources>
    <color name="accent">#7BD481</color>
    <color name="background">#000000</color>
</resources>
