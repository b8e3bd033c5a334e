<resources>
    <color name="accent">#FFA07C</color>
    <color name="screen_background">#14110F</color>
</resources>
